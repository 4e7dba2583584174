import { encodeGrib2Message, type Grib2MessageOptions } from './encode-grib2';

type Parameter = Grib2MessageOptions['parameter'];
type WeatherModel = (
  position: { lat: number; lon: number },
  forecastHour: number,
) => Partial<Record<Parameter, number | null>>;

/** Lows and highs 15° apart that move east at 6° a day, with wind along the isobars. Values are in SI units. */
export const computeSyntheticWeather: WeatherModel = ({ lat, lon }, forecastHour) => {
  const phaseX = ((lon - forecastHour / 4) * Math.PI) / 15;
  const phaseY = (lat * Math.PI) / 12;
  const windU = 3 - 11 * Math.sin(phaseX) * Math.cos(phaseY);
  const windV = 11 * Math.cos(phaseX) * Math.sin(phaseY);
  const speed = Math.hypot(windU, windV);
  return {
    windU,
    windV,
    windGust: 1 + 1.35 * speed,
    pressureMsl: 101_300 + 1600 * Math.sin(phaseX) * Math.sin(phaseY),
    waveHeight: 0.4 + 0.018 * speed ** 2,
    wavePeriod: 4 + 0.4 * speed,
    waveDirection: (Math.atan2(windU, windV) * 180) / Math.PI + 180,
  };
};

interface ForecastFileOptions extends Pick<Grib2MessageOptions, 'grid' | 'referenceTimeMs' | 'packing'> {
  forecastHours?: readonly number[];
  /** The keys of its result select the file's parameters. */
  computeWeather?: WeatherModel;
}

/** Encodes a GRIB 2 file. By default: wind, gust, pressure and waves from Biscay to the Channel, for 24 hours. */
export function encodeForecastFile(options: ForecastFileOptions = {}): Buffer {
  const { forecastHours = [0, 6, 12, 18, 24], computeWeather = computeSyntheticWeather, ...messageOptions } = options;
  const parameters = Object.keys(computeWeather({ lat: 0, lon: 0 }, 0)) as Parameter[];
  const messages = forecastHours.flatMap((forecastHour) =>
    parameters.map((parameter) =>
      encodeGrib2Message({
        ...messageOptions,
        parameter,
        forecastHour,
        computeValue: (position) => computeWeather(position, forecastHour)[parameter] ?? null,
      }),
    ),
  );
  return Buffer.concat(messages);
}
