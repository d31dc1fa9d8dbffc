import type { FastifyReply } from 'fastify';

export const refuse = (reply: FastifyReply, status: number, error: string) =>
  reply.code(status).send({ error });

export const notFound = (reply: FastifyReply) => refuse(reply, 404, 'There is nothing here.');
