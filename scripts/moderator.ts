import { runModeratorCommand } from "../server/accounts/moderator-command";
import { exitWithStartupError } from "../server/startup-errors";

runModeratorCommand(process.argv.slice(2), process.env.DATABASE_URL).then(
  console.log,
  exitWithStartupError,
);
