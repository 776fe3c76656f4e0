import * as z from 'zod';

// The page's content security policy forbids eval, which zod would otherwise try.
z.config({ jitless: true });
