import { connectEmbedded } from '../../platform/db/embedded';
import { threadHandler } from '../../platform/threads/handler';

export default threadHandler(async (dataDir: string) => {
  const connection = await connectEmbedded({ dataDir });
  await connection.close();
});
