import { API_PREFIX } from '@csf/contract/client';
import type { RouteSpec } from '@csf/contract/route';
import { z } from 'zod';
import { routeSpecs } from './api-routes';

const errorReply = z.looseObject({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  retryAt: z.iso.datetime().optional(),
});

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io, unrepresentable: 'any' });
}

function jsonContent(schema: object): object {
  return { 'application/json': { schema } };
}

function replyContent({ download, reply }: RouteSpec): object {
  if (!download) return jsonContent(schemaOf(reply, 'output'));
  return { [download.type]: { schema: { type: 'string', format: 'binary' } } };
}

function parametersOf(place: 'path' | 'query', shape: z.ZodObject | undefined): object[] {
  const { properties = {}, required = [] } = shape ? schemaOf(shape, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function operationOf(method: string, spec: RouteSpec): object {
  const isPublic = spec.access === 'public';
  const isKeyed = method === 'POST' || (method === 'DELETE' && spec.params);
  const retryKey = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } };
  return {
    summary: spec.summary,
    description: `Access: ${spec.access}${spec.consent ? `, with the ${spec.consent} consent` : ''}.${spec.needs ? ` Needs: ${spec.needs.join(', ')}.` : ''}`,
    security: isPublic ? [] : [{ bearer: [] }],
    parameters: [
      ...parametersOf('path', spec.params),
      ...parametersOf('query', spec.query),
      ...(isKeyed && !isPublic ? [retryKey] : []),
    ],
    requestBody: spec.body && { content: jsonContent(schemaOf(spec.body, 'input')) },
    responses: {
      200: { description: 'Done', content: replyContent(spec) },
      default: {
        description: 'Refused or failed',
        content: jsonContent({ $ref: '#/components/schemas/Error' }),
      },
    },
  };
}

export function describeApi(): object {
  const paths: Record<string, object> = {};
  for (const [key, spec] of Object.entries(routeSpecs)) {
    const [method = '', template = ''] = key.split(' ');
    const path = API_PREFIX + template.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [method.toLowerCase()]: operationOf(method, spec) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Credit Score Finance API', version: '1' },
    paths,
    components: {
      schemas: { Error: schemaOf(errorReply, 'output') },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
