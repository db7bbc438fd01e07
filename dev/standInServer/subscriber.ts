import { randomUUID } from 'node:crypto';
import type { Subscription, Tag, User } from '@voiela/shared';
import { DEMO_PASSWORD } from '../demo/logins';
import { DEMO_PLANS } from '../demo/operator';

/** A test changes these fields directly to arrange its state. */
export interface StandInSubscriber {
  user: User;
  password: string;
  isLocked: boolean;
  subscription: Subscription;
  tags: Tag[];
}

export function buildSubscriber(
  sequenceNumber: number,
  tagCount: number
): StandInSubscriber {
  const userId = randomUUID();
  const [plan] = DEMO_PLANS;
  return {
    user: {
      id: userId,
      customerRef: `S${sequenceNumber}`,
      email: `subscriber${sequenceNumber}@example.org`,
      firstName: 'Élodie',
      lastName: 'Martin',
      phone: '+33639981234',
      address: {
        line1: '4 rue des Tests',
        postcode: '01000',
        city: 'Bourg-en-Bresse',
        country: 'FR',
      },
      isSubscriber: true,
    },
    password: DEMO_PASSWORD,
    isLocked: false,
    subscription: {
      id: randomUUID(),
      userId,
      planName: plan.name.fr,
      plan,
      startDate: '2025-01-15',
      status: 'active',
      paymentLast4: '0042',
    },
    tags: Array.from({ length: tagCount }, (_, index) => ({
      id: randomUUID(),
      number: String(30_000_000_000 + sequenceNumber * 10 + index),
      plate: `AB-${123 + index}-CD`,
      vehicleClass: 1,
      status: 'active',
      nickname: null,
    })),
  };
}
