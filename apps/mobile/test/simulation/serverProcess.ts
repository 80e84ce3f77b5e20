import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export async function startServerProcess() {
  const child = fork(path.join(__dirname, 'serverMain.mts'), {
    cwd: path.join(__dirname, '../../../../backend'),
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exit.then(() => [])]);
    if (!message) throw new Error(`the server process exited with code ${child.exitCode}`);
    return message;
  }

  function sendCommand(command, argument) {
    child.send({ command, argument });
    return receiveMessage();
  }

  const { url } = await receiveMessage();
  return {
    url,
    createOwner: (credentials) => sendCommand('createOwner', credentials),
    setTime: (instant) => sendCommand('setTime', instant.toISOString()),
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
