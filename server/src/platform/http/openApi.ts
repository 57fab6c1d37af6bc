import { calls } from '@inhopp/contract/calls';
import type { CallSpec } from '@inhopp/contract/callSpec';
import { id } from '@inhopp/contract/fields';
import { problems } from '@inhopp/contract/problems';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import manifest from '../../../../package.json';

const problemSchema = z
  .looseObject({ code: z.enum(Object.keys(problems)), message: z.string() })
  .meta({ id: 'Problem' });

const binary = z.string().meta({ format: 'binary' });

function requestBody({ body, uploadBytes }: CallSpec): ZodOpenApiOperationObject['requestBody'] {
  if (!uploadBytes) return body && { content: { 'application/json': { schema: body } } };
  const file = z.object({ file: binary });
  return { content: { 'multipart/form-data': { schema: body ? file.and(body) : file } } };
}

function success({ answer, download }: CallSpec): ZodOpenApiOperationObject['responses'] {
  if (download)
    return { 200: { description: 'The file', content: { [download]: { schema: binary } } } };
  if (!answer) return { 204: { description: 'Done' } };
  return { 200: { description: 'Done', content: { 'application/json': { schema: answer } } } };
}

function operation(method: string, path: string, spec: CallSpec): ZodOpenApiOperationObject {
  const pathParams = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]);
  return {
    summary: spec.summary,
    description: spec.access === 'admin' ? 'For admins.' : undefined,
    security: spec.access === 'public' ? [] : [{ bearer: [] }],
    requestParams: {
      path: z.object(Object.fromEntries(pathParams)),
      ...(spec.query && { query: spec.query }),
      ...((method !== 'GET' || path === '/auth/outcome') && {
        header: z.object({ 'Idempotency-Key': z.string().optional() }),
      }),
    },
    requestBody: requestBody(spec),
    responses: {
      ...success(spec),
      default: {
        description: 'Refused',
        content: { 'application/json': { schema: problemSchema } },
      },
    },
  };
}

export function openApiDocument(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [key, spec] of Object.entries<CallSpec>(calls)) {
    const [method, path] = key.split(' ') as [string, string];
    const template = path.replace(/:(\w+)/g, '{$1}');
    paths[template] = { ...paths[template], [method.toLowerCase()]: operation(method, path, spec) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Inhopp', version: manifest.version, description: manifest.description },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
