import type { EndpointInput, EndpointName, EndpointResponse } from '@skipper/api';

type SessionEndpointName = Extract<
  EndpointName,
  `${string}${'Session' | 'Sessions' | 'Alert' | 'Receiver'}` | `post${string}`
>;

export interface RemoteSessionClient {
  callEndpoint<Name extends SessionEndpointName>(
    name: Name,
    input: EndpointInput<Name>,
  ): Promise<EndpointResponse<Name>>;
}
