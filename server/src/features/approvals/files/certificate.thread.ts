import { threadHandler } from '../../../platform/threads/handler';
import { openCertificate } from './open';

export default threadHandler(openCertificate);
