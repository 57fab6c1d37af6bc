// Components that are mounted above every screen while someone is signed in.
export {};
