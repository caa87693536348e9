import { Router } from 'express';
import type { FakeServerContext } from '../types';

export function createPaymentRouter(_context: FakeServerContext): Router {
  return Router();
}
