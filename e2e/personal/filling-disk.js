// Loaded before the server: no file takes more while its data folder holds `disk-is-full`.
import fs from 'node:fs';

const flag = `${process.argv[process.argv.indexOf('--data') + 1]}/disk-is-full`;
const { writeSync } = fs;

fs.writeSync = (descriptor, ...rest) => {
  if (fs.existsSync(flag) && fs.fstatSync(descriptor).isFile())
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
  return writeSync(descriptor, ...rest);
};
