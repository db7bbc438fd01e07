import { captureException, init, type ErrorEvent } from '@sentry/react-native';

/**
 * Copies an allowlist of fields. Error messages are left out, because they can
 * quote a URL, a position or typed text.
 */
function redactEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    exception: {
      values: event.exception?.values?.map(
        ({ type, stacktrace, mechanism }) => ({
          type,
          stacktrace,
          mechanism: mechanism && {
            type: mechanism.type,
            handled: mechanism.handled,
          },
        })
      ),
    },
  };
}

/** Starts Sentry unless `dsn` is empty. Returns the function that reports an error. */
export function startCrashReports(dsn: string): (error: unknown) => void {
  if (!dsn) return () => undefined;
  init({
    dsn,
    // Native crashes bypass this beforeSend, so CrashReports.kt and
    // CrashReports.swift start the native SDKs with their own.
    autoInitializeNativeSdk: false,
    enableNativeNagger: false,
    beforeSend: redactEvent,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
  return error => void captureException(error);
}
