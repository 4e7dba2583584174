export type NavigationRoutes = Record<never, never>;
