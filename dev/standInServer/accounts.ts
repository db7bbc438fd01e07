import {
  accountDeletionSchema,
  ApiError,
  DATA_EXPORT_FILE_NAME,
  emailChangeSchema,
  parseInput,
  passwordChangeSchema,
  tagUpdateSchema,
  userUpdateSchema,
  type Tag,
} from '@voiela/shared';
import { Router, type Request } from 'express';
import { DEMO_CONTACTS, DEMO_PLANS } from '../demo/operator';
import type { AuthStandIn } from './auth';
import type { StandInSubscriber } from './subscriber';

function assertPassword(subscriber: StandInSubscriber, password: string): void {
  if (subscriber.isLocked) throw new ApiError('account_locked', 'Locked.');
  if (subscriber.password !== password) {
    throw new ApiError('wrong_password', 'currentPassword is incorrect.', {
      currentPassword: 'wrong_password',
    });
  }
}

export function createAccountsStandIn(auth: AuthStandIn) {
  const { requireSubscriber } = auth;
  const router = Router();
  const switches = { isStayInProgress: false };

  function getTag(request: Request<{ id: string }>): Tag {
    const tagId = request.params.id;
    const tag = requireSubscriber(request).tags.find(({ id }) => id === tagId);
    if (!tag) throw new ApiError('not_found', `Tag ${tagId} not found.`);
    return tag;
  }

  function getEditableTag(request: Request<{ id: string }>): Tag {
    const tag = getTag(request);
    if (tag.status === 'returned') {
      throw new ApiError('tag_returned', `Tag ${tag.id} has been returned.`);
    }
    return tag;
  }

  router.get('/operator', (_request, response) => response.json(DEMO_CONTACTS));
  router.get('/plans', (_request, response) =>
    response.json({ items: DEMO_PLANS })
  );
  router.get('/me', (request, response) =>
    response.json(requireSubscriber(request).user)
  );
  router.get('/subscription', (request, response) =>
    response.json(requireSubscriber(request).subscription)
  );
  router.get('/tags', (request, response) =>
    response.json({ items: requireSubscriber(request).tags })
  );
  router.get('/tags/:id', (request, response) =>
    response.json(getTag(request))
  );

  router.put('/me', (request, response) => {
    const { user } = requireSubscriber(request);
    const { email, ...profile } = parseInput(userUpdateSchema, request.body);
    if (email !== undefined && email !== user.email) {
      throw new ApiError('email_change_requires_link', 'email differs.');
    }
    response.json(Object.assign(user, profile));
  });

  router.post('/me/password', (request, response) => {
    const subscriber = requireSubscriber(request);
    const change = parseInput(passwordChangeSchema, request.body);
    assertPassword(subscriber, change.currentPassword);
    subscriber.password = change.newPassword;
    auth.endOtherSessions(request);
    response.status(204).end();
  });

  router.post('/me/email', (request, response) => {
    const subscriber = requireSubscriber(request);
    const change = parseInput(emailChangeSchema, request.body);
    assertPassword(subscriber, change.currentPassword);
    if (change.email === subscriber.user.email) {
      throw new ApiError('invalid_request', 'email is the current address.', {
        email: 'email_unchanged',
      });
    }
    response.status(204).end();
  });

  router.get('/me/export', (request, response) => {
    const { user, subscription, tags } = requireSubscriber(request);
    response
      .attachment(DATA_EXPORT_FILE_NAME)
      .json({ profile: user, subscription, tags });
  });

  router.post('/me/deletion', (request, response) => {
    const subscriber = requireSubscriber(request);
    const deletion = parseInput(accountDeletionSchema, request.body);
    assertPassword(subscriber, deletion.currentPassword);
    if (switches.isStayInProgress) {
      throw new ApiError('stay_in_progress', 'A parking session is unsettled.');
    }
    auth.deleteSubscriber(subscriber);
    response.status(204).end();
  });

  router.patch('/tags/:id', (request, response) => {
    const tag = getEditableTag(request);
    Object.assign(tag, parseInput(tagUpdateSchema, request.body));
    tag.nickname ||= null;
    response.json(tag);
  });

  router.post('/tags/:id/lost', (request, response) => {
    const tag = getEditableTag(request);
    if (tag.status === 'active') tag.status = 'blocked_pending';
    response.json(tag);
  });

  return { router, switches };
}
