import { hash } from 'node:crypto';
import type { CertificateUpload } from '@csf/contract/approvals/schemas';
import type { Resource } from '../../../platform/context';
import type { PublicCall } from '../../../platform/http/call';
import { offLoop } from '../../../platform/threads/pool';
import { Turns } from '../../../platform/turns';
import type { Credential } from './open';

/** Room for a few people who sign in at the same moment, and not for a flood. */
const EXPRESS_PLACES = 3;

const THREAD = new URL('certificate.thread.ts', import.meta.url);
const weigh = offLoop<{ weigh: CertificateUpload }, boolean>(THREAD);
const open = offLoop<{ open: CertificateUpload }, Credential>(THREAD);
const expressLine: Resource<{ taken: number }> = { open: () => ({ taken: 0 }) };
const copies: Resource<Turns> = { open: () => new Turns() };

type Call = Pick<PublicCall, 'context' | 'signal'>;

export function openForMember(
  { context, signal }: Call,
  memberId: string,
  upload: CertificateUpload,
): Promise<Credential> {
  return open(context, { open: upload }, { sender: memberId, signal });
}

/**
 * An address says nothing of who is behind it, so all strangers share two lines, and take no more
 * turns at the threads than a few members would. Costly files, and whatever comes faster than it can
 * be opened, wait in the slow line. That leaves the express one free for whoever comes next.
 */
async function openInLine(
  { context, signal }: Call,
  upload: CertificateUpload,
): Promise<Credential> {
  const isCostly = await weigh(context, { weigh: upload }, { sender: 'weighing', signal });
  const express = context.use(expressLine);
  if (isCostly || express.taken >= EXPRESS_PLACES)
    return open(context, { open: upload }, { sender: 'slow line', signal });
  express.taken += 1;
  try {
    return await open(context, { open: upload }, { sender: 'express line', signal });
  } finally {
    express.taken -= 1;
  }
}

/** Copies of one file, as when its password is being guessed, hold one place in line between them. */
export function openForStranger(call: Call, upload: CertificateUpload): Promise<Credential> {
  return call.context.use(copies).take(hash('sha256', upload.file), () => openInLine(call, upload));
}
