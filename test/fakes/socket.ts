import { EventEmitter } from "node:events";

/** Never connects by itself. A test plays the server by calling `emit` on it. */
class FakeSocket extends EventEmitter {
  connected = false;
  active = true;
  connect = jest.fn(() => this);
  disconnect = jest.fn(() => this);
}

export const io = () => new FakeSocket();
