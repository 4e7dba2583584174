import { countBits, encodeInteger, findRange, packBits } from './bit-writer';

const GROUP_LENGTHS = [16, 10, 22];
const LENGTH_REFERENCE = 10;
const LENGTH_INCREMENT = 6;

/** Returns octets 20 onward of section 5 and the payload of template 5.2 (order 0) or 5.3. NaN is missing. */
export function encodeComplexPacking(integers: readonly number[], order: number) {
  const present = integers.filter((value) => !Number.isNaN(value));
  const missingCodeCount = present.length < integers.length ? 1 : 0;
  const differences = present.map((value, index) => {
    if (index < order) return 0;
    return value - [0, present[index - 1], 2 * present[index - 1] - present[index - 2]][order];
  });
  const minimumDifference = order > 0 ? findRange(differences)[0] : 0;
  let presentIndex = 0;
  const codes = integers.map((value) => (Number.isNaN(value) ? NaN : differences[presentIndex++] - minimumDifference));
  const referenceBitCount = countBits(findRange(codes)[1] + 1);
  const groups = [];
  for (let offset = 0; offset < codes.length; offset += groups.at(-1).length) {
    const length = GROUP_LENGTHS[groups.length % GROUP_LENGTHS.length];
    const groupCodes = codes.slice(offset, offset + length);
    const [minimum, maximum] = findRange(groupCodes);
    const isMissing = groupCodes.every(Number.isNaN);
    const isConstant = isMissing || groupCodes.every((code) => code === minimum);
    const width = isConstant ? 0 : countBits(maximum - minimum + missingCodeCount);
    groups.push({ length, groupCodes, width, reference: isMissing ? 2 ** referenceBitCount - 1 : minimum });
  }
  const descriptors = order > 0 ? [...[present[0] ?? 0, present[1] ?? 0].slice(0, order), minimumDifference] : [];
  return {
    template: order > 0 ? 3 : 2,
    parameters: [
      [referenceBitCount, 0, 1, missingCodeCount],
      new Array(8).fill(0xff),
      encodeInteger(groups.length, 4),
      [0, 5, ...encodeInteger(LENGTH_REFERENCE, 4), LENGTH_INCREMENT],
      [...encodeInteger(groups.at(-1).groupCodes.length, 4), 2],
      order > 0 ? [order, 4] : [],
    ].flat(),
    payload: Buffer.concat([
      Buffer.from(descriptors.flatMap((value) => encodeInteger(value, 4))),
      packBits(groups.map(({ reference }) => [reference, referenceBitCount])),
      packBits(groups.map(({ width }) => [width, 5])),
      packBits(groups.map(({ length }) => [(length - LENGTH_REFERENCE) / LENGTH_INCREMENT, 2])),
      packBits(
        groups.flatMap(({ groupCodes, reference, width }) =>
          groupCodes.map((code) => [Number.isNaN(code) ? 2 ** width - 1 : code - reference, width]),
        ),
      ),
    ]),
  };
}
