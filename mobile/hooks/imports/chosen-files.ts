import type { ImportFile, ImportOutcome } from '@csf/contract/imports/schemas';
import type { PickedStatement } from '@/services/device/statement-picker';
import type { Failure } from '@/services/http/failure';

export type Answer = Pick<ImportFile, 'password' | 'institutionId'>;
type Question = 'password' | 'institution';

/** With no `outcome`, `failure` or `problem`, it is waiting to be read. */
export interface ChosenFile extends PickedStatement, Answer {
  id: string;
  wrongPasswords: string[];
  /** What the member is being asked, kept while their answer is checked. */
  question?: Question;
  outcome?: ImportOutcome;
  failure?: Failure;
}

export type Change =
  | { type: 'added'; files: ChosenFile[] }
  | { type: 'removed'; id: string }
  | { type: 'answered'; id: string; answer: Answer }
  | { type: 'read'; id: string; outcome: ImportOutcome }
  | { type: 'stopped'; id: string; failure: Failure }
  | { type: 'cleared' };

const QUESTIONS: Partial<Record<Failure['code'], Question>> = {
  file_password_needed: 'password',
  file_password_wrong: 'password',
  statement_institution_needed: 'institution',
};

export function isWaiting({ outcome, failure, problem }: ChosenFile): boolean {
  return !outcome && !failure && !problem;
}

export function uploadOf({ fileName, file, password, institutionId }: ChosenFile): ImportFile {
  return { fileName, file, password, institutionId };
}

function stopped(file: ChosenFile, failure: Failure): ChosenFile {
  const { password, wrongPasswords } = file;
  const question = QUESTIONS[failure.code];
  if (question !== 'password' || password === undefined) return { ...file, failure, question };
  // A password that was only borrowed from another file is not the member's mistake.
  const code = file.question ? failure.code : 'file_password_needed';
  return {
    ...file,
    question,
    failure: { ...failure, code },
    password: undefined,
    wrongPasswords: [...wrongPasswords, password],
  };
}

/** Sends each locked file back to be read with a password that has opened another. */
function withPasswordsShared(files: ChosenFile[]): ChosenFile[] {
  const working = files.flatMap(({ outcome, password }) => (outcome && password ? [password] : []));
  return files.map((file) => {
    if (file.question !== 'password' || !file.failure) return file;
    const password = working.find((each) => !file.wrongPasswords.includes(each));
    return password ? { ...file, password, failure: undefined, question: undefined } : file;
  });
}

/** Two banks' files may share a name, so only the contents tell that one was picked twice. */
function withoutRepeats(files: ChosenFile[]): ChosenFile[] {
  return files.filter(
    ({ file }, index) => file === '' || files.findIndex((it) => it.file === file) === index,
  );
}

export function applyChange(files: ChosenFile[], change: Change): ChosenFile[] {
  if (change.type === 'cleared') return [];
  if (change.type === 'added') return withoutRepeats([...files, ...change.files]);
  if (change.type === 'removed') return files.filter(({ id }) => id !== change.id);
  const changed = files.map((file) => {
    if (file.id !== change.id) return file;
    if (change.type === 'answered') return { ...file, ...change.answer, failure: undefined };
    if (change.type === 'read') return { ...file, outcome: change.outcome, question: undefined };
    return stopped(file, change.failure);
  });
  return withPasswordsShared(changed);
}
