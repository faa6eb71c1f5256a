import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { entityFieldsSchema } from '../schemas/entityFields.js';
import { errorBodySchema, errorStatuses, type ErrorCode } from '../schemas/errors.js';
import {
  changeEventSchema,
  joinRequestSchema,
  joinResultSchema,
  membershipEventSchema,
} from '../schemas/socketEvents.js';
import { accountOperations } from './accountOperations.js';
import { healthOperations } from './healthOperations.js';
import { memberOperations } from './memberOperations.js';
import type { Operation } from './operation.js';
import { syncOperations } from './syncOperations.js';

export const operations: Record<string, Operation> = {
  ...accountOperations,
  ...memberOperations,
  ...syncOperations,
  ...healthOperations,
};

function listErrorCodes(operation: Operation): ErrorCode[] {
  const codes: ErrorCode[] = [...operation.errors, 'internal_error', 'service_unavailable'];
  if (operation.params ?? operation.query ?? operation.body) codes.push('invalid_request');
  if (!operation.isPublic) codes.push('unauthorized');
  return codes;
}

function describeResponses(operation: Operation): ZodOpenApiResponsesObject {
  const responses: ZodOpenApiResponsesObject = {};
  if (operation.isDownload) {
    const content = { '*/*': { schema: z.string().meta({ format: 'binary' }) } };
    responses['200'] = { description: 'The file', content };
    responses['206'] = { description: 'The requested range', content };
  } else {
    const content = operation.response && { 'application/json': { schema: operation.response } };
    responses[`${operation.status}`] = { description: 'Success', content };
  }
  const codes = listErrorCodes(operation);
  for (const status of new Set(codes.map((code) => errorStatuses[code]))) {
    responses[`${status}`] = {
      description: codes.filter((code) => errorStatuses[code] === status).join(', '),
      content: { 'application/json': { schema: errorBodySchema } },
    };
  }
  return responses;
}

function describeOperation(operationId: string, operation: Operation): ZodOpenApiOperationObject {
  const body =
    operation.documentedBody ?? (operation.body && { mediaType: 'application/json', schema: operation.body });
  return {
    operationId,
    summary: operation.summary,
    security: operation.isPublic ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(operation.params && { path: operation.params }),
      ...(operation.query && { query: operation.query }),
      ...(operation.isDownload && { header: z.object({ range: z.string().optional() }) }),
    },
    requestBody: body && { required: true, content: { [body.mediaType]: { schema: body.schema } } },
    responses: describeResponses(operation),
  };
}

/** Returns the text of openapi.json. */
export function buildOpenApiJson(): string {
  const paths: ZodOpenApiPathsObject = {};
  for (const [operationId, operation] of Object.entries(operations)) {
    const path = operation.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [operation.method]: describeOperation(operationId, operation) };
  }
  const document = createDocument({
    openapi: '3.1.0',
    info: { title: 'Spikebook API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      schemas: {
        EntityFields: entityFieldsSchema,
        JoinRequest: joinRequestSchema,
        JoinResult: joinResultSchema,
        ChangeEvent: changeEventSchema,
        MembershipEvent: membershipEventSchema,
      },
    },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
