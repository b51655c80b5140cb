#!/usr/bin/env node
import path from 'node:path';
import { runCommand } from './command.mjs';

await runCommand(() => path.join(import.meta.dirname, '../dist/web'));
