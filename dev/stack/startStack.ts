// Starts the simulators, hands their addresses to the real server, loads the
// demo data and serves the preview.

import { startSmtpInbox } from '@voiela/server/src/__tests__/support/smtpInbox';
import { parseConfig } from '@voiela/server/src/config/config';
import { createContext, type ServerContext } from '@voiela/server/src/context';
import { migrateDatabase } from '@voiela/server/src/db/migrate';
import { startServer } from '@voiela/server/src/startServer';
import express from 'express';
import { createBasemapRouter } from '../basemap/basemapRouter';
import { loadDemoData } from '../demo/loadDemoData';
import { scheduleStatusRefresh } from '../demo/places/refreshPlacesDemo';
import { createRoadsRouter } from '../demo/trips/roadsGeoJson';
import {
  createBarrierControlRouter,
  restoreRunningStays,
} from '../simulators/barrier/barrierControl';
import { startBarrierSimulator } from '../simulators/barrier/startBarrierSimulator';
import {
  createPartnerControlRouter,
  listSimulatedCarParks,
  restoreBookings,
} from '../simulators/partner/partnerControl';
import { startPartnerSimulator } from '../simulators/partner/startPartnerSimulator';
import { createControlRouter } from './controlRouter';
import { forkModule } from './forkModule';
import { listenOnLoopback } from './listenOnLoopback';
import type { PreviewOptions } from './previewProcess';
import { getRoadsCacheDirectory } from './roadsCache';

interface StackOptions {
  databaseUrl: string;
  apiPort: number;
  webPort: number;
  /** Serves a production build of the preview instead of Vite's dev server. */
  isPreviewBuilt: boolean;
}

export async function startStack({
  databaseUrl,
  apiPort,
  webPort,
  isPreviewBuilt,
}: StackOptions) {
  const apiUrl = `http://localhost:${apiPort}`;
  const inbox = await startSmtpInbox();
  const barrierSimulator = await startBarrierSimulator();
  const partnerSimulator = await startPartnerSimulator(() =>
    listSimulatedCarParks(context)
  );
  const context: ServerContext = createContext(
    parseConfig({
      LOG_LEVEL: 'warn',
      PUBLIC_URL: apiUrl,
      ROADS_DIR: getRoadsCacheDirectory(databaseUrl),
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: String(apiPort),
      TRUST_PROXY: 'loopback',
      ...barrierSimulator.settings,
      ...partnerSimulator.settings,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Voielà <ne-pas-repondre@example.org>',
    })
  );

  const controlServer = await listenOnLoopback(
    express().use('/dev', express.json({ limit: '5mb' }), [
      createControlRouter(context, inbox),
      createBarrierControlRouter(context, barrierSimulator),
      createRoadsRouter(context),
      createPartnerControlRouter(partnerSimulator),
      createBasemapRouter(context),
    ])
  );
  const previewOptions: PreviewOptions = {
    port: webPort,
    apiUrl,
    controlUrl: controlServer.url,
    isBuilt: isPreviewBuilt,
  };
  const preview = forkModule('previewProcess.ts', [
    JSON.stringify(previewOptions),
  ]);

  await migrateDatabase(context);
  const hasDemoData = await loadDemoData(context);
  const statusTimer = hasDemoData ? scheduleStatusRefresh(context) : undefined;
  await restoreRunningStays(context, barrierSimulator);
  await restoreBookings(context, partnerSimulator);
  const server = await startServer(context);
  await preview.waitUntilReady();
  preview.child.send('api_ready');

  return {
    apiUrl,
    previewUrl: `http://localhost:${webPort}`,
    async stop() {
      clearInterval(statusTimer);
      await preview.stop();
      await controlServer.stop();
      await server.stop();
      await inbox.stop();
      await barrierSimulator.stop();
      await partnerSimulator.stop();
      await context.pool.end();
    },
  };
}
