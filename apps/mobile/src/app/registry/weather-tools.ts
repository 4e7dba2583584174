import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { barometerTool } from '../../features/barometer/tool';
import { gribViewerTool } from '../../features/grib-viewer/tool';
import { weatherTool } from '../../features/weather/tool';

export const WEATHER_TOOLS: readonly ToolDescriptor[] = [weatherTool, barometerTool, gribViewerTool];
