import { string } from 'yup';

const emailRule = string().required().max(254).email();

/** yup alone accepts `name@gmail` and consecutive dots, which no mail server delivers to. */
export function isEmailAddress(text: string): boolean {
  return (
    emailRule.isValidSync(text) &&
    /^[\w'+-]+(\.[\w'+-]+)*@.+\.[a-z]{2,}$/i.test(text)
  );
}
