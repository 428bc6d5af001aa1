import { Hono } from 'hono';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import type { ReceivedPush } from './receivedPush';

export const FCM_TOKEN_PATH = '/oauth2/token';

const alertSchema = z.object({ title: z.string(), body: z.string() });
const apnsPayloadSchema = z.object({ aps: z.object({ alert: alertSchema }), body: z.unknown() });
const fcmPayloadSchema = z.object({
  message: z.object({
    token: z.string(),
    notification: alertSchema,
    data: z.object({ body: z.string() }),
  }),
});

// Neither provider checks signatures here; the mocks in the server's own tests do.

export function createApnsRoutes(recordPush: (push: ReceivedPush) => void) {
  return new Hono().post('/3/device/:token', async (context) => {
    const payload = await context.req.json<unknown>();
    const { aps, body: data } = apnsPayloadSchema.parse(payload);
    recordPush({
      provider: 'APNs',
      token: context.req.param('token'),
      ...aps.alert,
      data,
      payload,
    });
    return context.body(null, 200, { 'apns-id': randomUUID() });
  });
}

export function createFcmRoutes(recordPush: (push: ReceivedPush) => void) {
  return new Hono()
    .post(FCM_TOKEN_PATH, (context) =>
      context.json({ access_token: randomUUID(), expires_in: 3600, token_type: 'Bearer' }),
    )
    .post('/v1/projects/:projectId/:method{messages:send}', async (context) => {
      const payload = await context.req.json<unknown>();
      const { message } = fcmPayloadSchema.parse(payload);
      const data: unknown = JSON.parse(message.data.body);
      recordPush({ provider: 'FCM', token: message.token, ...message.notification, data, payload });
      const projectId = context.req.param('projectId');
      return context.json({ name: `projects/${projectId}/messages/${randomUUID()}` });
    });
}
