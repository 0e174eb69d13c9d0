import type {Tokens} from '../../src/device/Device';
import type {StandIn} from './StandIn';

export type SignInControls = {
  /** How a sign-in ends. Null, the default, is a user who backs out. */
  answerWith(answer: Tokens | Error | null): void;
};

export function createSignIn(): StandIn<'signIn', SignInControls> {
  let answer: Tokens | Error | null = null;
  return {
    parts: {
      async signIn() {
        if (answer instanceof Error) throw answer;
        return answer;
      },
    },
    controls: {
      answerWith(next) {
        answer = next;
      },
    },
  };
}
