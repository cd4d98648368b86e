import { access, constants, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Settings } from '../config/settings';

export abstract class FileStore {
  abstract write(name: string, content: Buffer): Promise<void>;
  abstract read(name: string): Promise<Buffer>;
  abstract remove(name: string): Promise<void>;
  abstract namesIn(folder: string): Promise<string[]>;
}

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

@Injectable()
export class DiskFileStore implements FileStore, OnModuleInit {
  private readonly directory: string;

  constructor({ dataDir }: Settings) {
    this.directory = join(dataDir, 'uploads');
  }

  /** A wrong `DATA_DIR` should stop the start, not somebody's first upload. */
  async onModuleInit(): Promise<void> {
    await mkdir(this.directory, PRIVATE_FOLDER);
    await access(this.directory, constants.W_OK);
  }

  async write(name: string, content: Buffer): Promise<void> {
    const path = join(this.directory, name);
    await mkdir(dirname(path), PRIVATE_FOLDER);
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
