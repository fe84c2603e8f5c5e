<!doctype html>
<title></title>
