/** The demo accounts to sign in as. Their codes appear in the server's terminal. */
export const TEST_LOGINS = {
  promoter: 'promoter@vouchmint.example',
  brand: 'brand@vouchmint.example',
  both: 'both@vouchmint.example',
};
