import { z } from 'zod';

// Zod would compile its checks with `new Function`, which the browser's content
// security policy forbids and Hermes is slow at.
z.config({ jitless: true });
