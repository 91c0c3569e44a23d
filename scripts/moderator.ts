import { runModeratorCommand } from "../server/accounts/moderator-command";

runModeratorCommand(process.argv.slice(2), process.env.DATABASE_URL).then(
  (output) => console.log(output),
  (error: Error) => {
    // A connection that fails on both IPv4 and IPv6 gives an AggregateError with no message.
    console.error(error.message || error);
    process.exitCode = 1;
  },
);
