import type { CoreRoutes } from './core-routes';
import type { LogbookRoutes } from './logbook-routes';
import type { NavigationRoutes } from './navigation-routes';
import type { TideRoutes } from './tide-routes';
import type { WeatherRoutes } from './weather-routes';

/** The parameters of every screen. Features hand over to each other through these. */
export type RouteParams = CoreRoutes & LogbookRoutes & NavigationRoutes & TideRoutes & WeatherRoutes;

export type RouteName = keyof RouteParams;

/** The screens that accept Params. */
export type RouteAccepting<Params> = {
  [Name in RouteName]: Params extends RouteParams[Name] ? Name : never;
}[RouteName];
