import { ENDPOINTS, errorResponseSchema, type Endpoint } from '@skipper/api';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

/** Custom checks and transformations have no JSON Schema form, and are omitted. */
function convertSchema(schema: v.GenericSchema): JsonSchema {
  return toJsonSchema(schema, { target: 'draft-2020-12', typeMode: 'input', errorMode: 'ignore' });
}

function describeContent(description: string, schema: v.GenericSchema): object {
  return { description, content: { 'application/json': { schema: convertSchema(schema) } } };
}

function describeParameters(location: 'path' | 'query', objectSchema: v.GenericSchema | undefined): object[] {
  if (!objectSchema) return [];
  const { properties = {}, required = [] } = convertSchema(objectSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeOperation(operationId: string, endpoint: Endpoint): object {
  const { summary, isPublic, params, query, body, response } = endpoint;
  return {
    operationId,
    summary,
    security: isPublic ? [] : [{ bearerToken: [] }],
    parameters: [...describeParameters('path', params), ...describeParameters('query', query)],
    requestBody: body && { ...describeContent('Request', body), required: body.type !== 'optional' },
    responses: {
      ...(response ? { 200: describeContent('Success', response) } : { 204: { description: 'Success' } }),
      default: { $ref: '#/components/responses/error' },
    },
  };
}

export function buildOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    const pathItem = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    pathItem[endpoint.method.toLowerCase()] = describeOperation(name, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Boat Skipper Toolbox', version: '1' },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: { error: describeContent('Error', errorResponseSchema) },
    },
  };
}
