import { spawn } from "node:child_process";
import { once } from "node:events";

const DEFAULT_VARIABLES: Partial<NodeJS.ProcessEnv> = {
  NODE_ENV: undefined,
  npm_config_update_notifier: "false",
};

export type ProcessGroup = ReturnType<typeof startProcessGroup>;

/** Runs `commandLine` in its own process group, without a terminal, and collects its output. */
export function startProcessGroup(commandLine: string, variables: object, directory = ".") {
  const [command = "", ...commandArguments] = commandLine.split(" ");
  const leader = spawn(command, commandArguments, {
    cwd: directory,
    env: { ...process.env, ...DEFAULT_VARIABLES, ...variables },
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  let output = "";
  let isClosed = false;
  for (const stream of [leader.stdout, leader.stderr]) {
    stream.setEncoding("utf8").on("data", (chunk: string) => (output += chunk));
  }
  // "close" waits for every descendant that inherited the output pipes, so an orphan blocks it.
  const completion = once(leader, "close").then(([exitCode]) => {
    isClosed = true;
    return { exitCode, output };
  });

  async function waitForOutput(text: string) {
    while (!output.includes(text)) {
      if (isClosed) {
        throw new Error(`"${commandLine}" exited without printing "${text}":\n${output}`);
      }
      await Promise.race([once(leader.stdout, "data"), completion]);
    }
  }

  function signalLeader(signal: NodeJS.Signals) {
    leader.kill(signal);
    return completion;
  }

  /** With SIGINT, this is what a terminal does on Ctrl-C. */
  function signalGroup(signal: NodeJS.Signals) {
    if (!isClosed) {
      process.kill(-leader.pid!, signal);
    }
    return completion;
  }

  return { pid: leader.pid!, completion, waitForOutput, signalLeader, signalGroup };
}
