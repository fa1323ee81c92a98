import openApiDocument from '../../openapi.json';

interface OpenApiOperation {
  operationId: string;
  security?: Record<string, unknown>[];
  parameters: {name: string; in: string}[];
  requestBody?: {content: Record<string, unknown>};
}

function getCaller({security}: OpenApiOperation) {
  if (!security) {
    return 'anyone';
  }
  return 'sessionToken' in security[0] ? 'host' : 'device';
}

/** Every route of openapi.json. */
export const OPERATIONS = Object.entries<Record<string, OpenApiOperation>>(
  openApiDocument.paths,
).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    id: operation.operationId,
    method: method.toUpperCase(),
    path,
    caller: getCaller(operation),
    hasJsonBody:
      operation.requestBody?.content['application/json'] !== undefined,
    queryNames: operation.parameters
      .filter(parameter => parameter.in === 'query')
      .map(parameter => parameter.name),
  })),
);

export type Operation = (typeof OPERATIONS)[number];
