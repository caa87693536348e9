import { Router } from 'express';
import type { FakeServerContext } from '../types';

export function createLiveRoomRouter(_context: FakeServerContext): Router {
  return Router();
}
