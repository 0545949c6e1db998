#!/usr/bin/env node
import { OperatorError } from '../operatorError';
import { demo } from './demo';
import { serve } from './serve';

const [command, ...rest] = process.argv.slice(2);
try {
  process.umask(0o077);
  if (command === 'demo') await demo(rest.includes('--lan'));
  else if (command === 'serve') await serve();
  else throw new OperatorError('Usage: gym-gamification demo [--lan] | serve');
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
