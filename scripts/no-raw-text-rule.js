import typescript from 'typescript';

const TEXT_COMPONENT_NAMES = ['Caption', 'Text'];
const TEXT_TYPE_FLAGS = typescript.TypeFlags.StringLike | typescript.TypeFlags.NumberLike;

function isTextType(type) {
  return type.isUnion() ? type.types.some(isTextType) : (type.flags & TEXT_TYPE_FLAGS) !== 0;
}

/** Only ReactNode has a bigint member. It is exempt, because its content is checked where it is written. */
function isReactNodeType(type) {
  return type.isUnion() && type.types.some(({ flags }) => flags & typescript.TypeFlags.BigInt);
}

/** An ESLint rule that uses types, so it also finds the 0 of `count && <View />` and the '' of `name && <View />`. */
export const noRawTextRule = {
  meta: { messages: { rawText: 'This child can be a string or a number, which a phone renders only inside <Text>.' } },
  create(context) {
    function canBeText(child) {
      if (child.type === 'JSXText') return !/^\s*\n\s*$/.test(child.value);
      if (child.type !== 'JSXExpressionContainer') return false;
      const type = context.sourceCode.parserServices.getTypeAtLocation(child.expression);
      return isTextType(type) && !isReactNodeType(type);
    }
    return {
      'JSXElement, JSXFragment'({ openingElement, children }) {
        if (TEXT_COMPONENT_NAMES.includes(openingElement?.name.name)) return;
        for (const node of children.filter(canBeText)) context.report({ node, messageId: 'rawText' });
      },
    };
  },
};
