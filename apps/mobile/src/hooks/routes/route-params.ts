import type { CoreRoutes } from './core-routes';

/** The parameters of every screen. Features hand over to each other through these. */
export type RouteParams = CoreRoutes;

export type RouteName = keyof RouteParams;

/** The screens that accept Params. */
export type RouteAccepting<Params> = {
  [Name in RouteName]: Params extends RouteParams[Name] ? Name : never;
}[RouteName];
