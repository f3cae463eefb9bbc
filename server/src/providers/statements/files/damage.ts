import { AppError } from '../../../platform/errors';

/** Whatever a library cannot make sense of, in a file of its own kind, is damage. */
export async function orDamaged<Result>(open: () => Promise<Result> | Result): Promise<Result> {
  try {
    return await open();
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('file_cut_off');
  }
}
