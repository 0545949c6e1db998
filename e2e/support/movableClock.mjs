// Preloaded into the server under test, which itself has no way to move time.
import { ServerResponse } from 'node:http';

const realNow = Date.now;
let shiftMs = 0;

Date.now = () => realNow() + shiftMs;

process.on('message', (message) => {
  shiftMs = message.shiftMs;
  process.send('moved');
});
process.on('disconnect', () => process.exit());

// Node writes this header from the system's clock, and the app sets its own by it.
const { writeHead } = ServerResponse.prototype;
ServerResponse.prototype.writeHead = function (...args) {
  this.setHeader('date', new Date(Date.now()).toUTCString());
  return writeHead.apply(this, args);
};
