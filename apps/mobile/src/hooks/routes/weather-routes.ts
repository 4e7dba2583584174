export type WeatherRoutes = Record<never, never>;
