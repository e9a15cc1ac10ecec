import express from 'express';
import { serveOnLoopback, type LocalService } from './loopback';

export function startRoadService(): Promise<LocalService> {
  return serveOnLoopback(
    express().use((_, response) =>
      response.status(400).json({ code: 'NoSegment' }),
    ),
  );
}
