import times from "lodash/times";

const VOTER_COUNT = 8;

export const DEMO_MEMBER = { email: "member@verbete.test", displayName: "Membro de teste" };
export const DEMO_MODERATOR = {
  email: "moderator@verbete.test",
  displayName: "Moderação de teste",
};
export const DEMO_VOTERS = times(VOTER_COUNT, (index) => ({
  email: `voter${index + 1}@verbete.test`,
  displayName: `Votante de teste ${index + 1}`,
}));
