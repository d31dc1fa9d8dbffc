import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  // The next poll is the retry, and the last good copy stays for as long as the app runs.
  defaultOptions: { queries: { retry: false, gcTime: Infinity } },
});
