import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { Settings } from '../config/settings';

export abstract class FileStore {
  abstract write(name: string, content: Buffer): Promise<void>;
  abstract read(name: string): Promise<Buffer>;
  abstract remove(name: string): Promise<void>;
  abstract namesIn(folder: string): Promise<string[]>;
}

@Injectable()
export class DiskFileStore implements FileStore {
  private readonly directory: string;

  constructor({ dataDir }: Settings) {
    this.directory = join(dataDir, 'uploads');
  }

  async write(name: string, content: Buffer): Promise<void> {
    const path = join(this.directory, name);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFile(path, content, { flush: true });
  }

  read(name: string): Promise<Buffer> {
    return readFile(join(this.directory, name));
  }

  remove(name: string): Promise<void> {
    return rm(join(this.directory, name), { force: true });
  }

  namesIn(folder: string): Promise<string[]> {
    return readdir(join(this.directory, folder)).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return [];
      throw error;
    });
  }
}
