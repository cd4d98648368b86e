import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { Settings } from '../config/settings';

export abstract class FileStore {
  abstract write(name: string, content: Buffer): Promise<void>;
  abstract read(name: string): Promise<Buffer>;
  abstract remove(name: string): Promise<void>;
}

@Injectable()
export class DiskFileStore implements FileStore {
  private readonly directory: string;

  constructor({ dataDir }: Settings) {
    this.directory = join(dataDir, 'uploads');
  }

  async write(name: string, content: Buffer): Promise<void> {
    await mkdir(this.directory, { recursive: true, mode: 0o700 });
    await writeFile(join(this.directory, name), content, { flush: true });
  }

  read(name: string): Promise<Buffer> {
    return readFile(join(this.directory, name));
  }

  remove(name: string): Promise<void> {
    return rm(join(this.directory, name), { force: true });
  }
}
