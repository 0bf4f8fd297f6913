/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Child } from 'hono/jsx';

interface MessageProps {
  title: string;
  message: string;
  headingTag?: 'h1' | 'h2';
  /** The actions. */
  children?: Child;
}

/** An empty, missing or finished state, under the market stall. */
export function Message({ title, message, headingTag: Heading = 'h1', children }: MessageProps) {
  return (
    <div class="stack message">
      <div class="stall">
        <div class="awning" />
      </div>
      <Heading class="serif">{title}</Heading>
      <p>{message}</p>
      {children}
    </div>
  );
}
