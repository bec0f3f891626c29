import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { Access, Endpoint } from '@bookstore/domain/api/endpoint';
import { type ProblemCode, problemSchema, problemStatus } from '@bookstore/domain/api/problems';
import { API_PATH } from '@bookstore/domain/hosting';

const SECURITY: Record<Access, RouteConfig['security']> = {
  public: [],
  guest: [{}, { customer: [] }],
  customer: [{ customer: [] }],
  signed: [],
};

function responsesOf({
  method,
  reply,
  problems = [],
  access,
  params,
  query,
  body,
}: Endpoint): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = reply
    ? { 200: { description: 'Done', content: { 'application/json': { schema: reply } } } }
    : { 204: { description: 'Done' } };

  const codes: ProblemCode[] = [...problems];
  if (params ?? query ?? body) codes.push('invalid_request');
  if (access === 'customer') codes.push('not_signed_in');
  if (method !== 'GET' && access !== 'signed') codes.push('too_many_requests');
  for (const status of new Set(codes.map((code) => problemStatus[code]))) {
    responses[status] = {
      description: codes.filter((code) => problemStatus[code] === status).join(', '),
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}

export function describeApi(endpoints: Endpoint[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'customer', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });

  for (const endpoint of endpoints) {
    const { method, path, summary, access, params, query, body } = endpoint;
    registry.registerPath({
      method: method.toLowerCase() as RouteConfig['method'],
      path,
      summary,
      'x-access': access,
      security: SECURITY[access],
      request: {
        params,
        query,
        body: body && { required: true, content: { 'application/json': { schema: body } } },
      },
      responses: responsesOf(endpoint),
    });
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Online Bookstore API', version: '1' },
    servers: [{ url: API_PATH }],
  });
}
