import { Duplex } from 'node:stream';
import { MessageChannel, type Worker } from 'node:worker_threads';

const TERMINATE_MESSAGE = 0x58;

/** What the pg driver takes for its socket, so that the embedded database opens no port. */
export class WorkerSocket extends Duplex {
  private readonly channel = new MessageChannel();

  constructor(private readonly worker: Worker) {
    super();
  }

  connect(): void {
    this.channel.port1.on('message', (bytes: Uint8Array) => this.push(bytes));
    this.channel.port1.on('close', () => this.destroy());
    this.worker.postMessage(this.channel.port2, [this.channel.port2]);
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}
  override _read(): void {}

  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    const messages = writes
      .map(({ chunk }) => chunk)
      .filter(([kind]) => kind !== TERMINATE_MESSAGE);
    if (messages.length > 0)
      this.channel.port1.postMessage(new Uint8Array(Buffer.concat(messages)));
    done();
  }

  override _final(done: () => void): void {
    this.push(null);
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.channel.port1.close();
    done(error);
  }
}
