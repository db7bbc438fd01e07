export interface JobsTables {
  jobHeartbeats: { runnerId: string; expiresAt: Date };
}
