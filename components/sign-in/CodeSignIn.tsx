import { useState } from "react";

import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

export function CodeSignIn({ initialEmail }: { initialEmail: string }) {
  const [email, setEmail] = useState(initialEmail);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) {
    return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  }
  return <EmailStep initialEmail={email} onCodeSent={showCodeStep} />;
}
