import '../dev/phone';
