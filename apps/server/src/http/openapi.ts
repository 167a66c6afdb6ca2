import swagger from '@fastify/swagger';
import { problemSchema } from '@festival-tables/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const emptyResponseSchema = z.undefined().describe('No content');

/** The `response` entry of a route's schema that documents its errors. */
export const PROBLEM_RESPONSE = {
  default: { description: 'An error', content: { 'application/problem+json': { schema: problemSchema } } },
};

/** Serves a document of the routes that are added after this call. */
export async function addOpenApiDocument(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Festival Tables API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
