import '../../../backoffice/src/entry/browser';
