export type TideRoutes = Record<never, never>;
