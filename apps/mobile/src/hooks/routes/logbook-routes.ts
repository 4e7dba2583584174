export type LogbookRoutes = Record<never, never>;
