import registerRequireContext from "babel-plugin-require-context-hook/register";

registerRequireContext();
