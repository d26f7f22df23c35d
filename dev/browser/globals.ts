// React Native defines `global`, and its libraries read it.
Object.assign(globalThis, {global: globalThis});
