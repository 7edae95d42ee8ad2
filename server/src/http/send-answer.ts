import { refusals, type Problem, type RefusalCode } from '@iol/contract';
import { languageOf } from '@iol/domain';
import type { FastifyError, FastifyReply } from 'fastify';
import type { Refusal } from '../scope';
import type { FileAnswer } from './handler';

export function sendRefusal(reply: FastifyReply, { code, errors }: Refusal): FastifyReply {
  const { status, ...titles } = refusals[code];
  const language = reply.request.language ?? languageOf(reply.request.headers['accept-language']);
  const problem: Problem = { status, code, title: titles[language], errors };
  return reply.code(status).removeHeader('Content-Disposition').type('application/problem+json').send(problem);
}

export function sendFile(
  reply: FastifyReply,
  { fileName, body, mediaType }: FileAnswer,
  routeType: string,
): FastifyReply {
  const safeName = fileName
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\w.-]+/g, '-');
  return reply
    .type(mediaType ?? routeType)
    .header('Content-Disposition', `attachment; filename="${safeName}"`)
    .send(body);
}

const UNIQUE_VIOLATION = '23505';
// SQLSTATE class 22 is a value that PostgreSQL cannot hold; 08, 53 and 57P are a server that is going or gone.
const UNFIT_VALUE = /^22...$/;
const DATABASE_GONE = /^(08...|53...|57P..|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

type Fault = Partial<FastifyError> & Error & { constraint?: string };

export function refusalFor({ code = '', statusCode = 500, message, constraint = '' }: Fault): RefusalCode {
  if (statusCode === 413) return 'too_large';
  if (statusCode < 500 || UNFIT_VALUE.test(code)) return 'invalid_input';
  // The indexes named one_… stand behind a command's own checks, so only a bug of ours can reach them.
  if (code === UNIQUE_VIOLATION && !constraint.startsWith('one_')) return 'already_exists';
  return DATABASE_GONE.test(code) || CONNECTION_LOST.test(message) ? 'unavailable' : 'internal_error';
}
